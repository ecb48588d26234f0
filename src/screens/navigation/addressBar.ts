/** What every address starts with. A phone's links have nothing before the path. */
export const basePath: string = '/';

interface Move {
  address: string;
  title: string;
  isShown(): boolean;
}

/** Shows where a reading view has moved to. A phone has nowhere to show it. */
export const mirror: (move: Move) => void = () => {};
