import type { Tick } from '@coffee-cart/core/contracts/checklists';
import { formatTime, wallClockAt } from '@coffee-cart/core/dates';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tickStep, type RunName } from '../../api/checklists';
import { useBusiness } from '../../auth/account';
import { CheckRow } from '../../components/CheckRow';
import { Text } from '../../components/Text';

/** Plain values only, so that a tick redraws its own row and no other. */
interface Props extends RunName, Partial<Tick> {
  step: string;
  pending: boolean;
  disabled: boolean;
}

/** A step, with who ticked it and when. */
export const StepRow = memo(function StepRow({
  templateId,
  name,
  date,
  step,
  memberName,
  at,
  pending,
  disabled,
}: Props): ReactElement {
  const { timeZone } = useBusiness();
  const time = at && formatTime(wallClockAt(at, timeZone).time);
  return (
    <CheckRow
      label={step}
      checked={at !== undefined}
      disabled={disabled}
      onChange={(checked) =>
        tickStep({ templateId, name, date }, step, checked)
      }
      trailing={
        <View style={styles.ticker}>
          <Text variant="caption" tone="muted" align="right" numberOfLines={1}>
            {memberName}
          </Text>
          <Text
            variant="caption"
            tone={pending ? 'warning' : 'muted'}
            align="right"
          >
            {pending ? 'Pending' : time}
          </Text>
        </View>
      }
    />
  );
});

// The room is kept while empty, so a tick never moves the next step.
const styles = StyleSheet.create({ ticker: { width: 64, minHeight: 32 } });
