function createDevice(width, height, insets) {
  return {
    viewport: { width, height },
    insets: { top: 0, bottom: 0, left: 0, right: 0, ...insets },
  };
}

export const DEVICES = {
  '320x568': createDevice(320, 568, { top: 20 }),
  '360x640': createDevice(360, 640, { top: 24, bottom: 16 }),
  '390x844': createDevice(390, 844, { top: 47, bottom: 34 }),
  '412x915': createDevice(412, 915, { top: 32, bottom: 24 }),
  '844x390': createDevice(844, 390, { left: 47, right: 47, bottom: 21 }),
  '820x1180': createDevice(820, 1180, { top: 24, bottom: 20 }),
};
