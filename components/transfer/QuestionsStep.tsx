import Calendar from 'lucide-react-native/icons/calendar';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Spot} from '../../models/spot';
import type {ImportAnswers} from '../../models/transfer/analysis';
import {DATE_ORDERS, parseDate} from '../../models/transfer/dates';
import type {SpotGroup} from '../../models/transfer/spotMatching';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Card} from '../generic/Card';
import {Chip} from '../generic/Chip';
import {ChipGroup} from '../generic/ChipGroup';
import {IconText} from '../generic/IconText';
import {ScrollContent} from '../generic/ScrollContent';
import {StarInput} from '../generic/StarInput';
import {useFormatter} from '../generic/useFormatter';
import {ExpandableRows} from './ExpandableRows';
import {Section} from './Section';
import {SpotGroupRow} from './SpotGroupRow';
import {StepHeading} from './StepHeading';
import type {QuestionsState} from './useImportFlow';

const INITIAL_SPOT_COUNT = 30;

function QuestionCard({
  question,
  children,
}: {
  question: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="bodyBold">{question}</AppText>
      {children}
    </Card>
  );
}

interface QuestionsStepProps {
  state: QuestionsState;
  onAnswer: (changes: Partial<ImportAnswers>) => void;
  onPickSpot: (group: SpotGroup, spot: Spot) => void;
  onRequestSpot: (group: SpotGroup) => void;
  onContinue: () => void;
}

export function QuestionsStep({
  state: {analysis, answers, mapping},
  onAnswer,
  onPickSpot,
  onRequestSpot,
  onContinue,
}: QuestionsStepProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {dates, unratedRowCount} = analysis;
  const undecidedDate = dates.order === null ? dates.ambiguousText : null;
  const groups = analysis.spotGroups.filter(
    group => group.candidates.length !== 1,
  );
  const isSpotOpen = groups.some(group => !answers.spots.has(group.key));
  const isRatingOpen = unratedRowCount > 0 && answers.stars === null;
  const hasSpotColumn = mapping.includes('spot');
  const hasRatingColumn = mapping.includes('stars');
  const isAnswerRequired =
    (undecidedDate !== null && answers.dateOrder === null) ||
    (isSpotOpen && !hasSpotColumn) ||
    (isRatingOpen && !hasRatingColumn);

  return (
    <ScrollContent
      footer={
        <>
          {!isAnswerRequired && (isSpotOpen || isRatingOpen) && (
            <IconText icon={Info} text={t('importQuestions.unanswered')} />
          )}
          <Button
            label={t('importQuestions.preview')}
            isDisabled={isAnswerRequired}
            onPress={onContinue}
          />
        </>
      }>
      <StepHeading
        step="questions"
        title={t('importQuestions.heading')}
        message={t('importQuestions.message')}
      />
      {undecidedDate !== null && (
        <QuestionCard
          question={t('importQuestions.dateOrder', {text: undecidedDate})}>
          <ChipGroup>
            {DATE_ORDERS.map(dateOrder => {
              const parsed = parseDate(undecidedDate, dateOrder);
              return (
                parsed && (
                  <Chip
                    key={dateOrder}
                    icon={Calendar}
                    label={formatDate(parsed.date, 'dayMonthYear')}
                    isSelected={dateOrder === answers.dateOrder}
                    onPress={() => onAnswer({dateOrder})}
                  />
                )
              );
            })}
          </ChipGroup>
        </QuestionCard>
      )}
      {unratedRowCount > 0 && (
        <QuestionCard
          question={
            hasRatingColumn
              ? t('importQuestions.ratingSome', {count: unratedRowCount})
              : t('importQuestions.ratingAll')
          }>
          <StarInput
            stars={answers.stars}
            onChange={stars => onAnswer({stars})}
          />
        </QuestionCard>
      )}
      {groups.length > 0 && (
        <Section
          title={
            hasSpotColumn
              ? t('importQuestions.spotNames')
              : t('importQuestions.spotAll')
          }>
          <ExpandableRows
            items={groups}
            initialCount={INITIAL_SPOT_COUNT}
            renderItem={group => (
              <SpotGroupRow
                key={group.key}
                group={group}
                spot={answers.spots.get(group.key)}
                onPress={() => onRequestSpot(group)}
                onPickCandidate={spot => onPickSpot(group, spot)}
              />
            )}
          />
          {hasSpotColumn && (
            <AppText variant="secondary" color="textMuted">
              {t('importQuestions.spotHint')}
            </AppText>
          )}
        </Section>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.md}});
