export {seedDemoAccount} from '../../dev/demo';
