export * from './report';
export * from './report-page';
