import {act, renderHook} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import Toast from 'react-native-toast-message';

import {createTranslator} from '../../translation';
import {useSaveAction} from './useSaveAction';

const translator = createTranslator(['en']);

function TranslationWrapper({children}: {children: ReactNode}) {
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}

async function renderSaveAction() {
  const {result} = await renderHook(useSaveAction, {
    wrapper: TranslationWrapper,
  });
  return result.current;
}

afterEach(() => jest.restoreAllMocks());

it('ignores a save that starts while another is running', async () => {
  const {runSave} = await renderSaveAction();
  const save = jest.fn(async () => {});

  await act(() => Promise.all([runSave(save), runSave(save)]));

  expect(save).toHaveBeenCalledTimes(1);
});

it('runs a write that starts while another is running', async () => {
  const {runWrite} = await renderSaveAction();
  const write = jest.fn(async () => {});

  await act(() => Promise.all([runWrite(write), runWrite(write)]));

  expect(write).toHaveBeenCalledTimes(2);
});

it('shows an error when a save is rejected', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const show = jest.spyOn(Toast, 'show').mockImplementation();
  const {runSave} = await renderSaveAction();

  await act(() => runSave(() => Promise.reject(new Error('disk is full'))));

  expect(show).toHaveBeenCalledWith(expect.objectContaining({type: 'error'}));
});
