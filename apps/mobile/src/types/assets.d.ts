declare module "*.woff2" {
  const font: number;
  export default font;
}

declare module "*.svg" {
  const image: number;
  export default image;
}
