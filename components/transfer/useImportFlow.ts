import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasQuestions, NO_ANSWERS} from '../../models/transfer/analysis';
import type {
  ImportAnalysis,
  ImportAnswers,
} from '../../models/transfer/analysis';
import type {ColumnMapping} from '../../models/transfer/fields';
import {suggestMapping} from '../../models/transfer/mapping';
import type {ImportPlan} from '../../models/transfer/plan';
import {writeImport, type ImportBatch} from '../../services/database/imports';
import {analyzeSource, planImport} from '../../services/transfer/importPreview';
import type {
  CsvFile,
  ProgressListener,
} from '../../services/transfer/importPreview';
import {useAccount, usePreferences} from '../generic/AccountContext';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {showToast} from '../generic/ToastHost';

export interface ColumnsState {
  step: 'columns';
  file: CsvFile;
  mapping: ColumnMapping;
  answers: ImportAnswers;
}
export interface QuestionsState extends Omit<ColumnsState, 'step'> {
  step: 'questions';
  analysis: ImportAnalysis;
}
export interface PreviewState extends Omit<QuestionsState, 'step'> {
  step: 'preview';
  plan: ImportPlan;
}
export type ImportState =
  | {step: 'file'}
  | ColumnsState
  | QuestionsState
  | PreviewState
  | {step: 'done'; batch: ImportBatch};

export interface ImportProgress {
  /** 'updating' plans again while the preview stays on the screen. */
  task: 'reading' | 'updating' | 'writing';
  fraction: number;
}

export interface ImportFlow {
  state: ImportState;
  progress: ImportProgress | null;
  openFile(file: CsvFile): void;
  closeFile(): void;
  changeMapping(mapping: ColumnMapping): void;
  changeAnswers(changes: Partial<ImportAnswers>): void;
  goForward(): void;
  goBack(): void;
}

/** The steps of an import. Going back keeps the mapping and the answers. */
export function useImportFlow(): ImportFlow {
  const {t} = useTranslation();
  const {database} = useAccount();
  const {haptics} = useDeviceServices();
  const preferences = usePreferences();
  const [state, setState] = useState<ImportState>({step: 'file'});
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function runTask(
    task: ImportProgress['task'],
    getNextState: (onProgress: ProgressListener) => Promise<ImportState>,
  ): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setProgress({task, fraction: 0});
    try {
      setState(await getNextState(fraction => setProgress({task, fraction})));
    } catch (error) {
      console.warn(`import task "${task}" rejected`, error);
      showToast(t('importPreview.failed'), 'error');
    }
    isRunning.current = false;
    setProgress(null);
  }

  async function createPreview(
    current: Omit<QuestionsState, 'step'>,
    onProgress: ProgressListener,
  ): Promise<PreviewState> {
    const {analysis, answers} = current;
    const plan = await planImport(database, analysis, answers, onProgress);
    return {...current, step: 'preview', plan};
  }

  async function analyzeColumns(
    current: ColumnsState,
    onProgress: ProgressListener,
  ): Promise<ImportState> {
    const source = {table: current.file.table, mapping: current.mapping};
    const analysis = await analyzeSource(
      database,
      source,
      preferences,
      fraction => onProgress(fraction / 2),
    );
    return hasQuestions(analysis)
      ? {...current, step: 'questions', analysis}
      : createPreview({...current, analysis}, fraction =>
          onProgress((1 + fraction) / 2),
        );
  }

  async function confirmImport(
    {file, plan}: PreviewState,
    onProgress: ProgressListener,
  ): Promise<ImportState> {
    const batch = await writeImport(database, file.name, plan, onProgress);
    haptics.playSuccess();
    return {step: 'done', batch};
  }

  return {
    state,
    progress,
    openFile(file) {
      const mapping = suggestMapping(file.table);
      setState({step: 'columns', file, mapping, answers: NO_ANSWERS});
    },
    closeFile: () => setState({step: 'file'}),
    changeMapping(mapping) {
      if (state.step === 'columns') {
        // A chosen unit or date order was about the previous columns.
        const answers = {...state.answers, dateOrder: null, units: {}};
        setState({...state, mapping, answers});
      }
    },
    changeAnswers(changes) {
      if (state.step === 'questions') {
        setState({...state, answers: {...state.answers, ...changes}});
      } else if (state.step === 'preview') {
        const answers = {...state.answers, ...changes};
        runTask('updating', report =>
          createPreview({...state, answers}, report),
        );
      }
    },
    goForward() {
      if (state.step === 'columns') {
        runTask('reading', report => analyzeColumns(state, report));
      } else if (state.step === 'questions') {
        runTask('reading', report => createPreview(state, report));
      } else if (state.step === 'preview') {
        runTask('writing', report => confirmImport(state, report));
      }
    },
    goBack() {
      if (isRunning.current) {
        return;
      }
      if (state.step === 'preview' && hasQuestions(state.analysis)) {
        setState({...state, step: 'questions'});
      } else if (state.step === 'preview' || state.step === 'questions') {
        setState({...state, step: 'columns'});
      } else {
        setState({step: 'file'});
      }
    },
  };
}
