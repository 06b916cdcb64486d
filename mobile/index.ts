import '@/features/shell/start';
