export {seedDemoAccount, seedDemoJournal} from '../../dev/demo';
