import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Aiuto',
  support: 'Assistenza',
  call: 'Chiama l’assistenza',
  write: 'Scrivi all’assistenza',
  cannotOpen: 'Questo telefono non ha un’app adatta. Usa il numero o l’indirizzo qui sopra.',
  about: {
    trip: 'Corsa con {{plate}}, {{time}}',
    reservation: 'Prenotazione di {{plate}}, {{time}}',
  },
  accident: {
    title: 'Dopo un incidente',
    emergencyTitle: 'Chiama prima il {{number}}',
    emergency: 'Se ci sono feriti o pericoli. Togliti dalla carreggiata e resta sul posto.',
    insurer: 'La tua assicurazione',
    policy: 'Polizza {{number}}',
    askForInsurer: 'Ogni corsa è assicurata. L’assistenza ha i dati dell’assicurazione.',
    callInsurer: 'Chiama l’assicurazione',
    recordTitle: 'Fai foto e prendi i dati',
    record:
      'Annota targhe, nomi e assicurazioni delle persone coinvolte, e i testimoni. Poi avvisaci e non ripartire.',
  },
  parking: 'Parcheggio',
  prices: 'Prezzi',
  question: {
    where: 'Dove posso parcheggiare?',
    refused: 'Perché non posso terminare qui?',
    pause: 'Posso fermarmi e tenere il veicolo?',
    fare: 'Quanto costa una corsa?',
    meter: 'Quando corre il contatore?',
    wrong: 'E se un importo è sbagliato?',
  },
  answer: {
    where:
      'Dentro l’area di servizio e fuori dalle zone rosse, dove la città consente la sosta a quel veicolo.',
    refused:
      'Sei in una zona rossa o fuori dall’area di servizio. La schermata della corsa indica il punto più vicino in cui parcheggiare.',
    pause:
      'Sì, ovunque. Metti in pausa la corsa: il veicolo si blocca e paghi la tariffa di pausa.',
    fare: 'Lo sblocco più ogni minuto iniziato, ai prezzi mostrati prima di partire. IVA e assicurazione incluse. Vale prima il pass, poi il credito, poi la carta.',
    meter: 'Dallo sblocco alla tua foto del parcheggio. Prenotare è gratis.',
    wrong:
      'Apri la ricevuta nello storico delle corse e diccelo lì. Rispondiamo sulla ricevuta e ti inviamo un messaggio.',
  },
};
