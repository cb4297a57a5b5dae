export const pairingText = {
  codeMalformed: length =>
    `A code has ${length} letters and digits. Check it against the one in Manage → Devices.`,
  codeWrong: minutes =>
    `This code is wrong, used or more than ${minutes} minutes old. Check it, or ask for a new one.`,
  deviceTaken:
    'The outlet already has a device with this id. Sign that one out in Manage → Devices, or sign in with the owner’s password.',
  ownerOnly:
    'This device joined with a code, so it can only sell. For this, sign it in with the owner’s password.',
};
