export * from './effectCatalog'
export * from './parameters'
