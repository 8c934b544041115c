html, body, #root { height: 100%; margin: 0; }
body { overflow: hidden; overscroll-behavior: none; color-scheme: light dark; background: Canvas; }
#root { display: flex; flex-direction: column; }
