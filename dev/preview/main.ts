const MAX_PHONE_WIDTH = 600;

const root = document.getElementById('root')!;

// A wide window shows this same page in a phone-sized iframe, so that the app's dimensions and
// modals are those of the phone.
if (window.innerWidth <= MAX_PHONE_WIDTH) {
  void import('./startPhone').then(({ startPhone }) => startPhone(root));
} else {
  void import('./panel/startPanel').then(({ startPanel }) => startPanel(root));
}

export {};
