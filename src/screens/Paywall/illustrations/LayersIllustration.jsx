import LayerTile from './LayerTile';

// In paint order, from the outer tiles to the centre.
const TILES = [
  {x: 42, y: 74, scale: 0.8, rotationDeg: -14, noteRows: [1, 3, 2, 4]},
  {x: 258, y: 74, scale: 0.8, rotationDeg: 14, noteRows: [4, 2, 3, 0]},
  {x: 92, y: 63, rotationDeg: -7, noteRows: [4, 3, 1, 2]},
  {x: 208, y: 63, rotationDeg: 7, noteRows: [0, 1, 3, 2]},
  {x: 150, y: 58, scale: 1.2, noteRows: [4, 2, 0, 1]},
];

export default function LayersIllustration() {
  return TILES.map((tile, index) => (
    <LayerTile key={index} {...tile} gradientIndex={TILES.length - 1 - index} />
  ));
}
