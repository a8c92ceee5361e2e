import {moveCorner} from '../Crop';

const crop = {left: 0.25, top: 0.25, right: 0.75, bottom: 0.75};

test.each([
  [['left', 'top'], 0.25, -0.125, {left: 0.5, top: 0.125}],
  [['left', 'bottom'], -5, 5, {left: 0, bottom: 1}],
  [['right', 'top'], 5, -5, {right: 1, top: 0}],
  [['left', 'top'], 5, 5, {left: 0.65, top: 0.65}],
  [['right', 'bottom'], -5, -5, {right: 0.35, bottom: 0.35}],
])('the corner %j dragged by %d, %d stays in the picture and short of its opposite', (corner, dx, dy, moved) => {
  expect(moveCorner(crop, corner, dx, dy)).toEqual({...crop, ...moved});
});
