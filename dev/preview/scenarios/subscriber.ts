export { grantAiAccess as seedScenario } from '../../testing/grantAiAccess';
