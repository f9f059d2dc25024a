import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Spot} from '../../models/spot';
import {listImportSpots} from '../../models/transfer/analysis';
import type {SpotGroup} from '../../models/transfer/spotMatching';
import {Screen} from '../generic/Screen';
import {StackHeader} from '../generic/StackHeader';
import type {ScreenProps} from '../routes';
import {ColumnsStep} from './ColumnsStep';
import {DoneStep} from './DoneStep';
import {FileStep} from './FileStep';
import {PreviewStep} from './PreviewStep';
import {ProgressStep} from './ProgressStep';
import {QuestionsStep} from './QuestionsStep';
import {useImportFlow} from './useImportFlow';
import {useSpotRequest} from './useSpotRequest';

export function ImportScreen(screenProps: ScreenProps<'Import'>): ReactElement {
  const {t} = useTranslation();
  const flow = useImportFlow();
  const {state, progress} = flow;
  usePreventRemove('answers' in state, flow.goBack);

  function assignSpot({key}: SpotGroup, spot: Spot): void {
    if ('answers' in state) {
      flow.changeAnswers({spots: new Map(state.answers.spots).set(key, spot)});
    }
  }
  const requestSpot = useSpotRequest(
    screenProps,
    'analysis' in state ? listImportSpots(state.analysis, state.answers) : [],
    assignSpot,
  );

  function renderStep(): ReactElement {
    const answerProps = {
      onAnswer: flow.changeAnswers,
      onRequestSpot: requestSpot,
      onContinue: flow.goForward,
    };
    switch (state.step) {
      case 'file':
        return <FileStep onPick={flow.openFile} />;
      case 'columns':
        return (
          <ColumnsStep
            state={state}
            onChange={flow.changeMapping}
            onContinue={flow.goForward}
          />
        );
      case 'questions':
        return (
          <QuestionsStep
            state={state}
            onPickSpot={assignSpot}
            {...answerProps}
          />
        );
      case 'preview':
        return (
          <PreviewStep
            state={state}
            isUpdating={progress !== null}
            onChooseAnotherFile={flow.closeFile}
            {...answerProps}
          />
        );
      case 'done':
        return <DoneStep batch={state.batch} />;
    }
  }

  return (
    <Screen hasGradient>
      <StackHeader title={t('importFile.title')} />
      {progress && progress.task !== 'updating' ? (
        <ProgressStep {...progress} />
      ) : (
        renderStep()
      )}
    </Screen>
  );
}
