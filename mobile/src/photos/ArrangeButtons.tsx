import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';

export function moved<T>(list: readonly T[], from: number, to: number): T[] {
  const rest = [...list];
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}

interface Props {
  index: number;
  count: number;
  onMove: (to: number) => void;
  onDelete: () => void;
  disabled?: boolean;
}

/** For the viewer's bottom bar. Buttons, as dragging takes a steadier hand. */
export function ArrangeButtons({
  index,
  count,
  onMove,
  onDelete,
  disabled,
}: Props): ReactElement {
  const first = index === 0;
  return (
    <>
      {count > 1 && (
        <>
          <IconButton
            icon={ArrowLeft}
            label="Move earlier"
            variant="onPrimary"
            disabled={disabled || first}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={ArrowRight}
            label="Move later"
            variant="onPrimary"
            disabled={disabled || index === count - 1}
            onPress={() => onMove(index + 1)}
          />
          <Button
            icon={Star}
            label="Make cover"
            variant="onPrimary"
            compact
            disabled={disabled || first}
            onPress={() => onMove(0)}
          />
        </>
      )}
      <Button
        icon={Trash}
        label="Delete"
        variant="danger"
        compact
        disabled={disabled}
        onPress={onDelete}
      />
    </>
  );
}
