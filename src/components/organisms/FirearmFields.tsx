import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { Firearm } from '@/domain/record';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/atoms';
import { FormField } from '@/components/molecules';

const MIN_FIELD_WIDTH = 130;

const FIELDS = [
  { key: 'make', label: 'Make', autoCapitalize: 'words' },
  { key: 'model', label: 'Model', autoCapitalize: 'words' },
  { key: 'serial', label: 'Serial number', autoCapitalize: 'characters' },
  { key: 'caliber', label: 'Caliber', autoCapitalize: 'none' },
] as const;

interface Props<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  getFieldName(key: keyof Firearm): FieldPathByValue<Values, string>;
  setFocus(name: FieldPathByValue<Values, string>): void;
}

/** The four firearm fields of a form, two to a row where they fit. The return key moves to the next one. */
export function FirearmFields<Values extends FieldValues>({
  control,
  getFieldName,
  setFocus,
}: Props<Values>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" wrap>
      {FIELDS.map(({ key, label, autoCapitalize }, index) => {
        const nextField = FIELDS[index + 1];
        return (
          <View key={key} style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
            <FormField
              autoCapitalize={autoCapitalize}
              autoCorrect={false}
              control={control}
              label={label}
              name={getFieldName(key)}
              placeholder={key === 'serial' ? 'Needed to seal' : undefined}
              onSubmitEditing={nextField && (() => setFocus(getFieldName(nextField.key)))}
              returnKeyType={nextField ? 'next' : 'done'}
              submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
