// Metro turns an imported file into the id of a bundled asset.
declare module '*.db' {
  const assetId: number;
  export default assetId;
}
