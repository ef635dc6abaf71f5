import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import type { RecipeWrites } from '../../api/menu';
import { useWrite } from '../../api/use-write';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DeleteButton } from '../../components/DeleteButton';
import { toast } from '../../components/overlays/toast';
import { useNav } from '../../navigation/use-nav';

interface Props {
  recipe: { id: string; name: string; archived: boolean };
  writes: RecipeWrites<unknown, never, { archived: boolean }>;
  onDuplicate: () => void;
}

export function RecipeActions({
  recipe,
  writes,
  onDuplicate,
}: Props): ReactElement {
  const { id, name, archived } = recipe;
  const { back } = useNav();
  const archive = useWrite(
    (toArchive: boolean) => writes.update(id, { archived: toArchive }),
    {
      onSuccess: (_, toArchive) =>
        toast(`${name} ${toArchive ? 'archived' : 'restored'}`),
    },
  );
  return (
    <>
      <Columns>
        <Button
          variant="tinted"
          icon={Copy}
          label="Duplicate"
          needsConnection
          onPress={onDuplicate}
        />
        <Button
          variant="tinted"
          icon={archived ? ArchiveRestore : Archive}
          label={archived ? 'Restore' : 'Archive'}
          needsConnection
          busy={archive.isPending}
          onPress={() => archive.mutate(!archived)}
        />
      </Columns>
      <DeleteButton
        label="Delete"
        question={`Delete ${name}?`}
        message="Its recipe is lost. Archiving keeps it."
        remove={() => writes.remove(id)}
        onDeleted={back}
      />
    </>
  );
}
