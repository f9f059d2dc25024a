export {createAccountController} from './accountController';
export type {AccountController, AccountState, SignedInState} from './types';
