import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/utils/use-debounced-value';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from '../ui/Sheet';

export interface SearchSheetProps {
  title: string;
  placeholder: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Renders the list for the trimmed, debounced search text. */
  children: (search: string) => ReactNode;
}

/** A full-height sheet with a search box above a list. It is open for as long as it is mounted. */
export function SearchSheet({ placeholder, children, ...sheetProps }: SearchSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  return (
    <Sheet {...sheetProps} isOpen isFullHeight>
      <SearchBox value={searchText} onChange={setSearchText} placeholder={placeholder} />
      {/* The key resets the list's scroll offset for each search. */}
      <View key={search} style={styles.results}>
        {children(search)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ results: { flex: 1, marginTop: spacing.sm } });
