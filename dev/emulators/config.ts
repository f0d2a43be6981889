/** The Firebase CLI and SDKs never reach a real service for a project id that starts with "demo-". */
export const DEMO_PROJECT_ID = 'demo-numberpaw';
