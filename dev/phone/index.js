import { registerApp } from '../../src/registerApp';
import { createPhoneDevServices } from './phoneDevServices';

registerApp(createPhoneDevServices());
