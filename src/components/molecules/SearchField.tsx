import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Icon, IconButton } from '@/components/atoms';

import { TextField } from './TextField';

interface Props {
  query: string;
  onChangeQuery(query: string): void;
  placeholder?: string;
}

export function SearchField({
  query,
  onChangeQuery,
  placeholder = 'Name or employee number',
}: Props) {
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      isLabelHidden
      label="Search"
      leading={<Icon color="textSecondary" icon={Search} size={20} />}
      onChangeText={onChangeQuery}
      placeholder={placeholder}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton
            color="textSecondary"
            icon={X}
            label="Clear search"
            onPress={() => onChangeQuery('')}
          />
        )
      }
      value={query}
    />
  );
}
