declare module '@esri/proj-codes' {
  export function lookup(wkid: number): { wkt: string } | undefined;
}
