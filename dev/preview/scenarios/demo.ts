export { seedDemoLedger as seedScenario } from '../../demo/demoLedger';
