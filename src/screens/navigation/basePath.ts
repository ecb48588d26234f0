/** What every address starts with. A phone's links have nothing before the path. */
export const basePath: string = '/';
