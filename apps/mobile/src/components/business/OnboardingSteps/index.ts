export { DownloadStep } from './DownloadStep';
export { LanguageStep, PermissionStep, WelcomeStep } from './OnboardingSteps';
