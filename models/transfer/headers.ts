import {IMPORT_FIELDS, normalizeCell, type ImportField} from './fields';

// English, Spanish, Portuguese, French, German and Italian. A header that
// several fields share is settled by the column's values.
const HEADERS_BY_FIELD: Record<ImportField, string> = {
  date: 'date, day, when, date time, datetime, timestamp, start, start date, start at, fecha, fecha hora, dia, data, data hora, data ora, jour, date heure, datum, datum uhrzeit, tag, giorno',
  time: 'time, start, start time, time in, time day, hour, hora, horario, hora inicio, inicio, heure, heure debut, debut, uhrzeit, zeit, beginn, startzeit, ora, orario, inizio',
  spot: 'spot, surfspot, location, break, beach, place, where, lugar, playa, sitio, ubicacion, pico, praia, local, lieu, plage, ort, strand, luogo, spiaggia, localita, posto',
  stars:
    'rating, stars, star, star rating, score, fun, fun factor, stoke, quality, valoracion, puntuacion, calificacion, estrellas, nota, avaliacao, classificacao, estrelas, note, etoiles, evaluation, bewertung, sterne, voto, valutazione, stelle',
  waveHeightFt:
    'wave height, waveheight, height, wave size, size, wave, waves, face height, altura, altura ola, altura olas, tamano, tamano olas, olas, altura onda, altura ondas, tamanho, tamanho ondas, ondas, hauteur, hauteur vagues, hauteur vague, taille, taille vagues, vagues, wellenhohe, wellenhoehe, wellen, hohe, altezza, altezza onda, altezza onde, onde',
  durationMin:
    'duration, length, time, time in water, time spent, time surfed, hours surfed, hours in water, hours, hrs, minutes, mins, min, duracion, tiempo, horas, minutos, duracao, tempo, duree, temps, heures, dauer, zeit, stunden, minuten, durata, ore, minuti',
  board:
    'board, surfboard, board used, board ridden, tabla, prancha, planche, brett, surfbrett, tavola',
  notes:
    'notes, note, comments, comment, description, remarks, memo, notas, nota, comentarios, comentario, observaciones, observacoes, anotacoes, commentaires, commentaire, remarques, notizen, notiz, kommentar, kommentare, bemerkungen, bemerkung, commenti, commento',
  swellFt:
    'swell, swell height, swell size, mar fondo, oleaje, ondulacao, houle, hauteur houle, dunung, swellhohe, mareggiata',
  swellPeriodS: 'period, swell period, periodo, periode, periode houle',
  swellDirDeg:
    'swell, swell direction, swell dir, direccion swell, direcao swell, direcao ondulacao, direction houle, swellrichtung, direzione swell',
  windKn:
    'wind, wind speed, windspeed, viento, velocidad viento, vento, velocidade vento, vent, vitesse vent, windgeschwindigkeit, velocita vento',
  gustKn: 'gust, gusts, wind gust, rachas, rajadas, rafales, boen, raffiche',
  windDirDeg:
    'wind, wind direction, wind dir, viento, direccion viento, vento, direcao vento, vent, direction vent, windrichtung, direzione vento',
  tideFt:
    'tide, tide height, marea, altura marea, mare, altura mare, maree, hauteur maree, gezeiten, altezza marea',
  tideTrend: 'tide, tide trend, tide direction, marea, mare, maree, gezeiten',
  sessionData: 'glassoff data',
};

const FILLER_PATTERN =
  /\b(surf|session|sesion|sessao|sessione|name|nombre|nome|nom|my|overall|total|the|of|and|out|de|del|della|delle|dell|des|du|da|das|do|di|der|la|las|y|e|et|und|\d+)\b/g;
const UNIT_SUFFIX_PATTERN =
  / (in |en |em )?(ft|feet|m|meters|metres|metros|kn|kts|knots|mph|km ?h|s|sec|deg|mins?|minutes|h|hrs|hours)$/;

/** Returns the words of `header`, also where it is in camel case or snake case. */
export function normalizeHeader(header: string): string {
  return normalizeCell(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Returns the fields that `header` can name, most likely first. */
export function findHeaderFields(header: string): ImportField[] {
  const name = normalizeHeader(header.replace(/[([].*/s, ''))
    .replace(FILLER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim()
    .replace(UNIT_SUFFIX_PATTERN, '');
  return IMPORT_FIELDS.filter(field =>
    HEADERS_BY_FIELD[field].split(', ').includes(name),
  );
}
