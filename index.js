import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/native/nativeServices';

registerApp(createNativeServices());
