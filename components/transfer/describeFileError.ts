import type {TFunction} from 'i18next';

import {
  CsvError,
  MAX_FILE_SIZE_MB,
  MAX_ROW_COUNT,
} from '../../models/transfer/csvTable';

export interface FileProblem {
  title: string;
  message: string;
}

export function describeFileError(t: TFunction, error: unknown): FileProblem {
  if (!(error instanceof CsvError)) {
    return {
      title: t('importFile.unreadableTitle'),
      message: t('importFile.unreadableMessage'),
    };
  }
  switch (error.code) {
    case 'too_large':
      return {
        title: t('importFile.tooLargeTitle', {max: MAX_FILE_SIZE_MB}),
        message: t('importFile.splitMessage'),
      };
    case 'too_many_rows':
      return {
        title: t('importFile.tooManyRowsTitle', {max: MAX_ROW_COUNT}),
        message: t('importFile.splitMessage'),
      };
    case 'not_utf8':
      return {
        title: t('importFile.notUtf8Title'),
        message: t('importFile.notUtf8Message'),
      };
    case 'workbook':
      return {
        title: t('importFile.workbookTitle'),
        message: t('importFile.workbookMessage'),
      };
    case 'broken_quotes':
      return {
        title: t('importFile.brokenQuotesTitle', {line: error.line}),
        message: t('importFile.brokenQuotesMessage'),
      };
    case 'no_rows':
      return {
        title: t('importFile.noRowsTitle'),
        message: t('importFile.noRowsMessage'),
      };
  }
}
