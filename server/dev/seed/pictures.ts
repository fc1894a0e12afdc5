import { DRAWING_CONTENT_TYPE, type DocumentNode } from '@dayleaf/core';
import { getDrawingAspectRatio, serializeDrawing } from '@dayleaf/core/drawing';
import sharp from 'sharp';
import { PHOTO_SCENES, SCENE_HEIGHT, SCENE_WIDTH, type PhotoScene } from './photo-scenes';
import { PLANT_DRAWING } from './plant-drawing';
import type { SeedBuilder } from './seed-builder';

const PHOTO_SCALE = 3;

export interface DemoPicture {
  attachmentId: string;
  aspectRatio: number;
  /** The block that shows the picture in a rich text document. */
  node: DocumentNode;
}

const jpegsByScene = new Map<PhotoScene, Promise<Buffer>>();

function renderScene(scene: PhotoScene): Promise<Buffer> {
  const size = `width="${SCENE_WIDTH * PHOTO_SCALE}" height="${SCENE_HEIGHT * PHOTO_SCALE}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">${PHOTO_SCENES[scene].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}

function createPicture(
  type: 'photo' | 'drawing',
  attachmentId: string,
  aspectRatio: number,
  widthRatio: number,
): DemoPicture {
  const node = { type, attrs: { attachmentId, aspectRatio, widthRatio } };
  return { attachmentId, aspectRatio, node };
}

/** Adds the photo of `scene`, once per account. */
export async function addDemoPhoto(
  seed: SeedBuilder,
  scene: PhotoScene,
  widthRatio = 1,
): Promise<DemoPicture> {
  const jpeg = jpegsByScene.get(scene) ?? renderScene(scene);
  jpegsByScene.set(scene, jpeg);
  const key = `photo:${scene}`;
  const attachmentId = seed.getId(key);
  if (!seed.attachments.some(({ id }) => id === attachmentId))
    seed.addAttachment(key, 'image/jpeg', await jpeg);
  return createPicture('photo', attachmentId, SCENE_WIDTH / SCENE_HEIGHT, widthRatio);
}

/** Adds a drawing of a potted plant. */
export function addDemoDrawing(seed: SeedBuilder, widthRatio = 0.6): DemoPicture {
  const bytes = Buffer.from(serializeDrawing(PLANT_DRAWING));
  const attachmentId = seed.addAttachment('drawing:plant', DRAWING_CONTENT_TYPE, bytes);
  return createPicture('drawing', attachmentId, getDrawingAspectRatio(PLANT_DRAWING), widthRatio);
}
