import {FileStep} from './FileStep';
import {MappingStep} from './MappingStep';
import {PreviewStep} from './PreviewStep';
import {ProgressStep} from './ProgressStep';
import {ResultStep} from './ResultStep';
import {useImportFlow} from './useImportFlow';

const STEP_COMPONENTS = {
  file: FileStep,
  mapping: MappingStep,
  preview: PreviewStep,
  importing: ProgressStep,
  downloading: ProgressStep,
  done: ResultStep,
};

function ImportScreen({entity}) {
  const flow = useImportFlow(entity);
  const Step = STEP_COMPONENTS[flow.step];
  return <Step flow={flow} />;
}

export const ClientImportScreen = () => <ImportScreen entity="clients" />;
export const ProductImportScreen = () => <ImportScreen entity="products" />;
export const UserImportScreen = () => <ImportScreen entity="users" />;
