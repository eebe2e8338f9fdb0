@page card {
  size: 105mm 148mm;
  margin: 0;
}

/* Only the card is printed, freed from whatever scrolls, scales or clips it on the screen. */
@media print {
  body:has(#printed-card) {
    page: card;
    background: none;
  }
  body :has(#printed-card) {
    display: contents !important;
  }
  body:has(#printed-card) :not(:has(#printed-card), #printed-card, #printed-card *) {
    display: none !important;
  }
  #printed-card {
    print-color-adjust: exact;
  }
}
