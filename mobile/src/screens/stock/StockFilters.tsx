import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Chips } from '../../components/Chips';
import type { Option } from '../../components/option';
import { useNav } from '../../navigation/use-nav';

interface Props {
  categories: readonly Option[];
  category: string;
  onCategory: (category: string) => void;
  lowOnly: boolean;
}

export const StockFilters = memo(function StockFilters({
  categories,
  category,
  onCategory,
  lowOnly,
}: Props): ReactElement {
  const { open } = useNav();
  return (
    <Chips
      scroll
      label="Category"
      options={categories}
      value={category}
      onChange={onCategory}
      leading={
        <Chip
          icon={TriangleAlert}
          label="Low stock"
          selected={lowOnly}
          onPress={() => open('Stock', { show: lowOnly ? undefined : 'low' })}
        />
      }
    />
  );
});
