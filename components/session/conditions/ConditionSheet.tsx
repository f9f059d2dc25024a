import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  CONDITION_FIELDS,
  MANUAL_FIELD_BY_CONDITION,
  type ConditionField,
  type ConditionValues,
  type ManualConditions,
} from '../../../models/conditions';
import type {StartTime} from '../../../models/localTime';
import {sessionValuesSchema} from '../../../models/validation';
import {BottomSheet} from '../../generic/BottomSheet';
import {Button} from '../../generic/Button';
import {SwellFields, TideFields, WindFields} from './ConditionFields';
import type {ConditionSource} from './useConditionSummaries';

const FIELDS_BY_SOURCE = {
  swell: SwellFields,
  wind: WindFields,
  tide: TideFields,
};

interface ConditionSheetProps {
  source: ConditionSource;
  values: ConditionValues;
  startTime: StartTime;
  /** Receives only the edited fields. A cleared one is null and shows the captured value again. */
  onDone: (changes: Partial<ManualConditions>) => void;
}

/** Edits one source by hand. Closing it in any way keeps what was typed. */
export function ConditionSheet({
  source,
  values,
  startTime,
  onDone,
}: ConditionSheetProps): ReactElement {
  const {t} = useTranslation();
  const [edits, setEdits] = useState<Partial<ConditionValues>>({});
  const [invalidFields, setInvalidFields] = useState<ConditionField[]>([]);
  const Fields = FIELDS_BY_SOURCE[source];

  function submitEdits(): void {
    const editedFields = CONDITION_FIELDS.filter(field => field in edits);
    const rejectedFields = editedFields.filter(
      field =>
        !sessionValuesSchema.shape[MANUAL_FIELD_BY_CONDITION[field]].safeParse(
          edits[field],
        ).success,
    );
    setInvalidFields(rejectedFields);
    if (rejectedFields.length === 0) {
      onDone(
        Object.fromEntries(
          editedFields.map(field => [
            MANUAL_FIELD_BY_CONDITION[field],
            edits[field],
          ]),
        ),
      );
    }
  }

  return (
    <BottomSheet title={t(`conditions.${source}`)} isOpen onClose={submitEdits}>
      <Fields
        values={{...values, ...edits}}
        invalidFields={invalidFields}
        startTime={startTime}
        onChange={changes => {
          setEdits({...edits, ...changes});
          setInvalidFields(invalidFields.filter(field => !(field in changes)));
        }}
      />
      <Button label={t('common.done')} onPress={submitEdits} />
    </BottomSheet>
  );
}
