import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Rows3 from 'lucide-react-native/icons/rows-3';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {pickCsvFile, type CsvFile} from '../../services/transfer/importPreview';
import {Button} from '../generic/Button';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {RowGroup} from '../generic/RowGroup';
import {ScrollContent} from '../generic/ScrollContent';
import {useSaveAction} from '../generic/useSaveAction';
import {describeFileError, type FileProblem} from './describeFileError';
import {ExampleSheet} from './ExampleSheet';
import {StepHeading} from './StepHeading';

export function FileStep({
  onPick,
}: {
  onPick: (file: CsvFile) => void;
}): ReactElement {
  const {t} = useTranslation();
  const device = useDeviceServices();
  const {isSaving: isPicking, runSave: runOnce} = useSaveAction();
  const [problem, setProblem] = useState<FileProblem | null>(null);

  async function pickFile(): Promise<void> {
    try {
      const file = await pickCsvFile(device);
      if (file) {
        onPick(file);
      }
    } catch (error) {
      console.warn('pickCsvFile rejected', error);
      const nextProblem = describeFileError(t, error);
      AccessibilityInfo.announceForAccessibility(nextProblem.title);
      setProblem(nextProblem);
    }
  }

  return (
    <ScrollContent
      footer={
        <Button
          icon={FolderOpen}
          label={
            problem ? t('importFile.chooseAnother') : t('importFile.choose')
          }
          isBusy={isPicking}
          onPress={() => runOnce(pickFile)}
        />
      }>
      <StepHeading step="file" title={t('importFile.heading')} />
      {problem && <Notice icon={CircleAlert} isError {...problem} />}
      <ExampleSheet />
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={t('importFile.saveTitle')}
          subtitle={t('importFile.saveMessage')}
        />
        <ListRow
          icon={Rows3}
          title={t('importFile.rowsTitle')}
          subtitle={t('importFile.rowsMessage')}
        />
        <ListRow
          icon={Eye}
          title={t('importFile.previewTitle')}
          subtitle={t('importFile.previewMessage')}
        />
      </RowGroup>
    </ScrollContent>
  );
}
