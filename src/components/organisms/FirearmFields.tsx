import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { Firearm } from '@/domain/record';

import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/atoms';
import { FormField } from '@/components/molecules';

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

/** The four firearm fields of a form, two to a row. The return key moves to the next one. */
export function FirearmFields<Values extends FieldValues>({
  control,
  getFieldName,
  setFocus,
}: Props<Values>) {
  return (
    <Row align="flex-start" wrap>
      {FIELDS.map(({ key, label, autoCapitalize }, index) => {
        const nextField = FIELDS[index + 1];
        return (
          <View key={key} style={styles.field}>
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
  field: { flexBasis: '40%', flexGrow: 1, minWidth: 130 },
});
