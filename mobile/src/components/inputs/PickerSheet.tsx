import { createSearch, fold } from '@coffee-cart/core/text';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Button } from '../Button';
import { useIsWide } from '../layout';
import { List } from '../List';
import type { Option } from '../option';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useFoundRows } from '../use-found-rows';

export interface PickerSheetProps<T extends string> {
  title: string;
  options: readonly Option<T>[];
  value?: T | null;
  onPick: (value: T) => void;
  onClose: () => void;
  /** Offers to add what was searched for. */
  onCreate?: (typed: string) => void;
  /** The create button before anything is typed; without it, none is shown. */
  createLabel?: string;
  footer?: ReactNode;
}

/** A searchable list. Choosing or creating also closes it. */
export function PickerSheet<T extends string>({
  title,
  options,
  value,
  onPick,
  onClose,
  onCreate,
  createLabel,
  footer,
}: PickerSheetProps<T>): ReactElement {
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(options, ({ label, detail }) => [label, detail]),
    [options],
  );
  const typed = query.trim();
  const isNew =
    typed !== '' &&
    !search(query).some(({ label }) => fold(label) === fold(typed));
  const create = isNew ? `Add “${typed}”` : createLabel;
  const createButton = onCreate && create && (
    <Button
      icon={Plus}
      variant="tinted"
      label={create}
      onPress={() => {
        onClose();
        onCreate(typed);
      }}
    />
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      footer={
        (createButton || footer) && (
          <>
            {createButton}
            {footer}
          </>
        )
      }
    >
      <View style={styles.search}>
        <SearchBox
          label="Search"
          value={query}
          onChange={setQuery}
          autoFocus={useIsWide()}
        />
      </View>
      <List
        items={useFoundRows(query, search)}
        reuseRows
        contentContainerStyle={styles.rows}
        empty={{
          icon: SearchX,
          tone: 'muted',
          title: typed ? 'No match' : 'Nothing to choose yet',
        }}
        renderItem={(option) => (
          <Touchable
            onPress={() => {
              onClose();
              onPick(option.value);
            }}
            style={styles.option}
          >
            <Stack grow gap="none">
              <Text variant={option.value === value ? 'strong' : 'body'}>
                {option.label}
              </Text>
              {option.detail ? (
                <Text variant="small" tone="muted">
                  {option.detail}
                </Text>
              ) : null}
            </Stack>
            {option.value === value && (
              <Check size={20} color={colors.primary} />
            )}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs },
  rows: { gap: 0, paddingTop: space.sm },
  option: {
    minHeight: sizes.target + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.inset,
  },
});
