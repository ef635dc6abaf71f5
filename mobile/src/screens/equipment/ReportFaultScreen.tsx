import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import { isDown } from '@coffee-cart/core/equipment';
import Wrench from 'lucide-react-native/icons/wrench';
import {
  useMemo,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useEquipmentList } from '../../api/equipment';
import { useIsOwner, useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { useLeaveGuard } from '../../components/form/leave-guard';
import { TextField } from '../../components/form/TextField';
import {
  useSaveForm,
  type SaveState,
} from '../../components/form/use-save-form';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/overlays/toast';
import { QueryScreen } from '../../components/QueryScreen';

import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { useOnline } from '../../offline/connection';
import { Thumbnail, type PickedImage } from '../../photos';
import { space } from '../../theme';
import { describeMachine } from './looks';
import { MachineTiles } from './MachineTiles';
import { PhotosField } from '../../photos';
import { reportFault } from './queued';

const SYMPTOMS = [
  'Won’t turn on',
  'Leaking',
  'Noisy',
  'Wrong temperature',
  'Jammed',
  'Damaged',
];

/** Also reached by "Change", when the report may be half written. */
function WhichMachine({
  form,
  ...tiles
}: ComponentProps<typeof MachineTiles> & { form: SaveState }): ReactElement {
  useLeaveGuard(form.dirty);
  return (
    <Screen
      title="Report a fault"
      subtitle="Which machine?"
      scroll={false}
      narrow
    >
      <MachineTiles {...tiles} />
    </Screen>
  );
}

function ReportForm({
  machines,
  firstId,
}: {
  machines: Equipment[];
  firstId?: string;
}): ReactElement {
  const { back } = useNav();
  const today = useToday();
  const isOwner = useIsOwner();
  const online = useOnline();
  const [id, setId] = useState(firstId);
  const machine = machines.find((each) => each.id === id);
  const form = useSaveForm({
    defaultValues: { note: '', date: today, images: [] as PickedImage[] },
    worksOffline: true,
    // An untouched date is left to the server, which knows when it was sent.
    save: async ({ note, images }, { date }) =>
      machine && reportFault(machine, { note, date }, images),
    onSaved: () => {
      toast(
        online
          ? 'Fault reported'
          : 'Fault saved. It will be sent when you are back online.',
        { tone: 'success' },
      );
      back();
    },
  });
  const { control } = form;

  if (!machine)
    return <WhichMachine form={form} machines={machines} onPick={setId} />;

  function addSymptom(symptom: string): void {
    const note = `${form.getValues('note').trim()} ${symptom}.`.trim();
    form.setValue('note', note, { shouldDirty: true });
  }

  return (
    <FormScreen form={form} title="Report a fault" saveLabel="Send report">
      <ListRow
        card
        title={machine.name}
        subtitle={describeMachine(machine)}
        leading={<Thumbnail photoKey={machine.photoKey} icon={Wrench} />}
        actions={
          <Button
            label="Change"
            variant="text"
            compact
            onPress={() => setId(undefined)}
          />
        }
      />
      {isDown(machine.status) && (
        <Notice
          tone="warning"
          message="This machine is already marked as down. Report only something new."
        />
      )}
      <Stack gap="xs">
        <TextField
          control={control}
          name="note"
          label="What is wrong?"
          multiline
        />
        <View style={styles.symptoms}>
          {SYMPTOMS.map((symptom) => (
            <Chip
              key={symptom}
              label={symptom}
              onPress={() => addSymptom(symptom)}
            />
          ))}
        </View>
      </Stack>
      <PhotosField control={control} name="images" />
      {isOwner && (
        <DateField
          control={control}
          name="date"
          label="Day it happened"
          required
          max={today}
        />
      )}
    </FormScreen>
  );
}

export default function ReportFaultScreen({
  route,
}: RouteProps<'ReportFault'>): ReactElement {
  const query = useEquipmentList();
  const inService = useMemo(
    () => (query.data ?? []).filter(({ status }) => status !== 'retired'),
    [query.data],
  );
  return (
    <QueryScreen title="Report a fault" query={query}>
      {() => (
        <ReportForm machines={inService} firstId={route.params?.equipmentId} />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  symptoms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
