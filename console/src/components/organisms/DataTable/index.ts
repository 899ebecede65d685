export * from './DataTable';
export * from './PageControls';
export * from './Table';
