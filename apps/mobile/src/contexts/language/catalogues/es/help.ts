import type { help as english } from '../en/help';

export const help: typeof english = {
  title: 'Ayuda',
  support: 'Soporte',
  call: 'Llamar a soporte',
  write: 'Escribir a soporte',
  cannotOpen: 'Este teléfono no tiene una app para eso. Usa el número o la dirección de arriba.',
  about: { trip: 'Viaje con {{plate}}, {{time}}', reservation: 'Reserva de {{plate}}, {{time}}' },
  accident: {
    title: 'Tras un accidente',
    emergencyTitle: 'Llama primero al {{number}}',
    emergency: 'Si hay heridos o peligro. Sal de la calzada y quédate en el lugar.',
    insurer: 'Tu seguro',
    policy: 'Póliza {{number}}',
    askForInsurer: 'Todos los viajes están asegurados. Soporte tiene los datos de la aseguradora.',
    callInsurer: 'Llamar a la aseguradora',
    recordTitle: 'Haz fotos y toma datos',
    record:
      'Anota matrículas, nombres y aseguradoras de los implicados, y los testigos. Después avísanos y no sigas conduciendo.',
  },
  parking: 'Aparcar',
  prices: 'Precios',
  question: {
    where: '¿Dónde puedo aparcar?',
    refused: '¿Por qué no puedo terminar aquí?',
    pause: '¿Puedo parar y conservar el vehículo?',
    fare: '¿Cuánto cuesta un viaje?',
    meter: '¿Cuándo corre el contador?',
    wrong: '¿Y si un importe está mal?',
  },
  answer: {
    where:
      'Dentro de la zona de servicio y fuera de sus zonas rojas, donde la ciudad permita dejar ese vehículo.',
    refused:
      'Estás en una zona roja o fuera de la zona de servicio. La pantalla del viaje indica el lugar más cercano para aparcar.',
    pause:
      'Sí, en cualquier sitio. Pausa el viaje: el vehículo se bloquea y pagas la tarifa de pausa.',
    fare: 'El desbloqueo más cada minuto iniciado, a los precios que ves antes de empezar. IVA y seguro incluidos. Se aplica primero el pase, luego tu saldo y luego tu tarjeta.',
    meter: 'Desde el desbloqueo hasta tu foto del aparcamiento. Reservar es gratis.',
    wrong:
      'Abre su recibo en tu historial de viajes y dínoslo allí. Respondemos en el recibo y te enviamos un mensaje.',
  },
};
