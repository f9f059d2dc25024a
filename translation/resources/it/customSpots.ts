export const themedMap = {
  missingKeyTitle: 'La mappa non è disponibile',
  missingKeyMessage:
    'Questa versione di Glassoff non ha una chiave di Google Maps.',
};

export const customSpots = {
  title: 'I tuoi spot',
  add: 'Aggiungi uno spot',
  new: 'Nuovo spot',
  edit: 'Modifica spot',
  save: 'Salva spot',
  emptyTitle: 'Ancora nessuno spot tuo',
  emptyMessage:
    'Aggiungi gli spot che non sono nel nostro elenco. Li vedi solo tu.',
  notSurfed: 'Non ancora surfato',
  privacy: 'I tuoi spot li vedi solo tu.',
  name: 'Nome',
  namePlaceholder: 'Come lo chiami?',
  nameRequired: 'Dai un nome al tuo spot',
  nameTooLong: 'Usa al massimo {{max}} caratteri',
  nameDuplicate: 'Hai già uno spot con questo nome',
  location: 'Posizione',
  locationRequired: 'Tieni premuto sulla mappa per indicare dov’è',
  mapLabel: 'Mappa per posizionare il tuo spot',
  pinLabel: 'Il tuo spot',
  placeHint: 'Tieni premuto sulla mappa per mettere il pin',
  moveHint: 'Tieni premuto sulla mappa per spostare il pin',
  placed: 'Pin a {{coordinates}}',
  useLocation: 'Usa la mia posizione',
  locating: 'Ti cerchiamo…',
  enterCoordinates: 'Inserisci coordinate',
  coordinatesHint: 'Usa i gradi decimali, con il meno per sud e ovest.',
  lat: 'Latitudine',
  lon: 'Longitudine',
  outOfRange: 'Inserisci un numero da {{min}} a {{max}}',
  placePin: 'Metti il pin',
  noFix: 'Posizione non trovata. Riprova o metti il pin sulla mappa.',
  locationDeniedTitle: 'Posizione disattivata',
  locationDeniedMessage:
    'Metti il pin sulla mappa o consenti la posizione per usare il punto in cui sei.',
  delete: 'Elimina spot',
  deleteTitle: 'Eliminare {{name}}?',
  deleteMessage: 'Lì non hai sessioni. Non potrai tornare indietro.',
  deletedToast: 'Spot eliminato',
  inUseTitle: 'Questo spot non si può eliminare',
  inUseMessage_one:
    'Qui hai {{count, number}} sessione. Prima spostala in un altro spot o eliminala.',
  inUseMessage_many:
    'Qui hai {{count, number}} di sessioni. Prima spostale in un altro spot o eliminale.',
  inUseMessage_other:
    'Qui hai {{count, number}} sessioni. Prima spostale in un altro spot o eliminale.',
  showSessions: 'Mostra le sessioni',
};
