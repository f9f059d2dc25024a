import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getGroupSpot, type ImportAnswers} from '../../models/transfer/analysis';
import {IMPORT_FIELDS, isMeasureField} from '../../models/transfer/fields';
import {MEASURES} from '../../models/transfer/measures';
import type {SpotGroup} from '../../models/transfer/spotMatching';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {ScrollContent} from '../generic/ScrollContent';
import {ExpandableRows} from './ExpandableRows';
import {InterpretationCard} from './InterpretationCard';
import {PlanSummary} from './PlanSummary';
import {RejectedRowItem} from './RejectedRowItem';
import {Section} from './Section';
import {SpotGroupRow} from './SpotGroupRow';
import {StepHeading} from './StepHeading';
import type {PreviewState} from './useImportFlow';

const INITIAL_REJECTED_COUNT = 3;
const INITIAL_SPOT_COUNT = 5;

interface PreviewStepProps {
  state: PreviewState;
  isUpdating: boolean;
  onAnswer: (changes: Partial<ImportAnswers>) => void;
  onRequestSpot: (group: SpotGroup) => void;
  onContinue: () => void;
  onChooseAnotherFile: () => void;
}

function Interpretations({
  state: {plan, analysis, answers},
  onAnswer,
}: Pick<PreviewStepProps, 'state' | 'onAnswer'>): ReactElement | null {
  const {t} = useTranslation();
  const units = {...analysis.units, ...answers.units};
  const cards = IMPORT_FIELDS.flatMap(field => {
    const groups = [...plan.interpretations.values()].filter(
      group => group.field === field,
    );
    const unitChoices = isMeasureField(field) ? MEASURES[field].units : [];
    // A wrong unit can reject every row, and must then still be changeable.
    const isUnitSuspect =
      unitChoices.length > 0 &&
      plan.rejectedRows.some(row => row.field === field);
    return groups.length > 0 || isUnitSuspect ? (
      <InterpretationCard
        key={field}
        title={t(`importTargets.${field}`)}
        groups={groups}
        units={unitChoices}
        unit={isMeasureField(field) ? units[field] : undefined}
        onChangeUnit={unit =>
          onAnswer({units: {...answers.units, [field]: unit}})
        }
      />
    ) : (
      []
    );
  });
  return cards.length === 0 ? null : (
    <Section title={t('importPreview.interpretations')}>{cards}</Section>
  );
}

export function PreviewStep({
  state,
  isUpdating,
  onAnswer,
  onRequestSpot,
  onContinue,
  onChooseAnotherFile,
}: PreviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {plan, analysis, answers, file} = state;
  const count = plan.sessions.length;
  if (count === 0 && plan.rejectedRows.length === 0) {
    return (
      <EmptyState
        title={t('importPreview.nothingNewHeading')}
        message={t('importPreview.allKnown', {count: plan.duplicateCount})}>
        <Button
          label={t('importFile.chooseAnother')}
          onPress={onChooseAnotherFile}
        />
      </EmptyState>
    );
  }
  return (
    <ScrollContent
      footer={
        <Button
          label={
            count > 0
              ? t('importPreview.confirm', {count})
              : t('importFile.chooseAnother')
          }
          isBusy={isUpdating}
          onPress={count > 0 ? onContinue : onChooseAnotherFile}
        />
      }>
      <StepHeading
        step="preview"
        title={
          count > 0
            ? t('importPreview.heading')
            : t('importPreview.nothingNewHeading')
        }
        message={count > 0 ? t('importPreview.message') : file.name}
      />
      <PlanSummary plan={plan} />
      {plan.rejectedRows.length > 0 && (
        <Section title={t('importPreview.rejected')}>
          <ExpandableRows
            items={plan.rejectedRows}
            initialCount={INITIAL_REJECTED_COUNT}
            renderItem={item => (
              <RejectedRowItem key={item.row.line} {...item} />
            )}
          />
        </Section>
      )}
      <Interpretations state={state} onAnswer={onAnswer} />
      {analysis.spotGroups.length > 0 && (
        <Section title={t('importPreview.spots')}>
          <ExpandableRows
            items={analysis.spotGroups}
            initialCount={INITIAL_SPOT_COUNT}
            renderItem={group => (
              <SpotGroupRow
                key={group.key}
                group={group}
                spot={getGroupSpot(group, answers)}
                onPress={() => onRequestSpot(group)}
              />
            )}
          />
        </Section>
      )}
    </ScrollContent>
  );
}
