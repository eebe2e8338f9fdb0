export { WizardScreen as default } from '@/components/wizard/WizardScreen';
