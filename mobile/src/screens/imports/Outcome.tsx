import {
  IMPORT_ACTIONS,
  type ImportAction,
  type ImportPreview,
} from '@coffee-cart/core/contracts/imports';
import { listNames } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { Chips } from '../../components/Chips';
import { Notice } from '../../components/Notice';
import { CostChanges } from '../menu/CostChanges';
import { ACTIONS } from './kinds';

interface Props {
  preview: ImportPreview;
  filter: ImportAction | 'all';
  onFilter: (filter: ImportAction | 'all') => void;
}

export function Outcome({ preview, filter, onFilter }: Props): ReactElement {
  const { counts, newVendors, costChanges } = preview;
  return (
    <>
      <Chips<ImportAction | 'all'>
        scroll
        label="Show"
        value={filter}
        onChange={onFilter}
        options={[
          { value: 'all', label: 'All' },
          ...IMPORT_ACTIONS.filter((action) => counts[action] > 0).map(
            (value) => ({
              value,
              label: `${ACTIONS[value].label} · ${counts[value]}`,
            }),
          ),
        ]}
      />
      {filter === 'all' && (
        <>
          <CostChanges changes={costChanges} />
          {newVendors.length > 0 && (
            <Notice
              message={`Also adds ${listNames(newVendors)} to your vendors.`}
            />
          )}
        </>
      )}
    </>
  );
}
