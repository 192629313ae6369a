declare module "*.sql" {
  const script: string;
  export default script;
}

declare module "*.png" {
  const assetId: number;
  export default assetId;
}
