export { PipelineScreen as default } from '@/features/pipeline/pipeline-screen';
