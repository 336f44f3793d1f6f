import { createFakePhoto } from '../photo';

const SIDE_PIXELS = 600;

const PORTRAIT_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" fill="#F6DFC0"/>
  <path d="M27 44a23 26 0 0 1 46 0l3 32H24z" fill="#241A18"/>
  <path d="M12 100c0-19 15-27 38-27s38 8 38 27z" fill="#0A3D62"/>
  <path d="M43 60h14v14l-7 9-7-9z" fill="#B57A50"/>
  <ellipse cx="50" cy="46" rx="17" ry="20" fill="#C98F63"/>
  <path d="M31 45c0-28 38-28 38 0-7-3-13-8-16-14-4 7-13 12-22 14z" fill="#241A18"/>
  <circle cx="43.5" cy="47" r="1.7" fill="#241A18"/>
  <circle cx="56.5" cy="47" r="1.7" fill="#241A18"/>
  <path d="M44 55h12c-2 6-10 6-12 0z" fill="#FFFFFF"/>
</svg>`;

/** Returns a File, because the browser's FormData cannot upload a bare `uri`. */
export function createPreviewPhoto({ photoResult }) {
  const fakePhoto = createFakePhoto({ photoResult });
  return {
    async pickPhoto(source) {
      const photo = await fakePhoto.pickPhoto(source);
      return photo && drawPortraitFile(photo);
    },
  };
}

async function drawPortraitFile({ name, type }) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(PORTRAIT_SVG)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(SIDE_PIXELS, SIDE_PIXELS);
  canvas.getContext('2d').drawImage(image, 0, 0, SIDE_PIXELS, SIDE_PIXELS);
  const file = new File([await canvas.convertToBlob({ type })], name, { type });
  return Object.assign(file, { uri: URL.createObjectURL(file) });
}
