import {parseCsv} from './csvTable';
import {assignColumn, type ColumnMapping} from './fields';
import {suggestMapping} from './mapping';

function suggestFor(text: string): ColumnMapping {
  return suggestMapping(parseCsv(Buffer.from(text)));
}

describe('suggestMapping', () => {
  it.each([
    'DATE;Start time;Surf spot;Rating /5;Wave Height (ft);Duration;Board;Notes',
    'sessionDate;start_time;spot_name;stars;waveHeightFt;duration_min;board;comments',
    'Fecha;Hora;Playa;Valoración;Altura de ola;Duración;Tabla;Notas',
    'Data;Horário;Pico;Nota;Tamanho das ondas;Duração;Prancha;Observações',
    'Date;Heure;Lieu;Note;Taille des vagues;Durée;Planche;Commentaires',
    'Datum;Uhrzeit;Ort;Bewertung;Wellenhöhe [m];Dauer;Brett;Notizen',
    "Data;Ora;Spiaggia;Voto;Altezza dell'onda;Durata;Tavola;Note",
  ])('maps %s', header => {
    expect(
      suggestFor(`${header}\n2024-04-16;7:30;Mundaka;4;3;90;Fish;Fun`),
    ).toEqual([
      'date',
      'time',
      'spot',
      'stars',
      'waveHeightFt',
      'durationMin',
      'board',
      'notes',
    ]);
  });

  it.each([
    ['Time', '90', 'durationMin'],
    ['Time', '7:30', 'time'],
    ['Wind', 'NW', 'windDirDeg'],
    ['Wind', '12', 'windKn'],
    ['Wind', 'offshore', 'appendToNotes'],
    ['Tide', 'rising', 'tideTrend'],
    ['Notes', '5', 'notes'],
    ['Wave count', '14', 'appendToNotes'],
    ['Crowd', 'Busy', 'appendToNotes'],
    ['Crowd', 'n/a', 'ignore'],
  ])('maps "%s" with the value %s to %s', (header, value, expected) => {
    expect(suggestFor(`Date,${header}\n2024-04-16,${value}`)[1]).toBe(expected);
  });

  it('finds the date column by its values', () => {
    expect(suggestFor('Sted,Dato\nHoddevik,2024-04-16')[1]).toBe('date');
  });
});

describe('assignColumn', () => {
  it('moves the column that had the field to the notes', () => {
    expect(assignColumn(['date', 'spot', 'ignore'], 2, 'spot')).toEqual([
      'date',
      'appendToNotes',
      'spot',
    ]);
  });
});
