import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  continue: 'Continuar',
  done: 'Listo',
  save: 'Guardar',
  later: 'Ahora no',
  retry: 'Reintentar',
  loading: 'Cargando',
  openSettings: 'Abrir ajustes',
  contactSupport: 'Contactar con soporte',
  chooseDate: 'Elige una fecha',
  scooter: 'Moto',
  bike: 'Bici',
  offline: 'Sin conexión',
  needsConnection: 'Conéctate para continuar.',
  noConnection: 'No hay conexión',
  loadsWhenOnline: 'Se cargará en cuanto tengas conexión.',
  couldNotLoad: 'No se ha podido cargar',
  noAnswer: 'No hemos podido conectar con Lampo. Comprueba tu conexión y reinténtalo.',
};
