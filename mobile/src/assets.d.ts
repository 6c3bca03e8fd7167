declare module "*.css";

// In a browser an asset is its address, and on a phone a number.
declare module "*.woff2" {
  const asset: string;
  export default asset;
}

declare module "*.ttf" {
  const asset: number;
  export default asset;
}
