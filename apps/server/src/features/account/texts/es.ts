import type { PageTexts } from './types';

export const es: PageTexts = {
  terms: {
    title: 'Condiciones de uso',
    introduction:
      'Estas condiciones se aplican a la app Table Tennis Scoring, a sus apps para reloj y a sus pantallas de mesa. El servicio lo presta:',
    sections: [
      {
        heading: 'Tu cuenta',
        text: 'Debes tener al menos 16 años para tener una cuenta. Los más jóvenes pueden jugar como invitados. No compartas tus códigos de acceso.',
      },
      {
        heading: 'Juego limpio',
        text: 'Registra solo partidos que se hayan jugado de verdad. No se toleran el acoso, el odio, el contenido sexual, el spam, la suplantación ni nada ilícito. Puedes bloquear a jugadores, denunciar contenido e impugnar un resultado en un plazo de 7 días. Revisamos las denuncias y, si se incumplen estas normas, podemos retirar contenido, anular resultados y suspender cuentas. Si no estás de acuerdo con una decisión, escríbenos.',
      },
      {
        heading: 'Tu contenido',
        text: 'Lo que escribes sigue siendo tuyo. Nos permites guardarlo y mostrarlo a las personas a las que va dirigido. Los clubes y lugares que añades los ven todos los jugadores.',
      },
      {
        heading: 'Suscripciones',
        text: 'El plan gratuito incluye 10 partidos por mes natural. Plus y Pro no tienen límite; Pro añade todo tu historial de estadísticas y un perfil en la lista de entrenadores. El App Store o Google Play cobra el precio mostrado antes de la compra y renueva la suscripción cada mes o cada año hasta que la canceles allí. Cancela al menos 24 horas antes de que termine el periodo. Los reembolsos los gestiona la tienda. Eliminar la app o tu cuenta no cancela una suscripción.',
      },
      {
        heading: 'Quedar con otras personas',
        text: 'No verificamos a jugadores, entrenadores, clubes ni lugares. Lo que acuerdes con ellos, incluido el precio de las clases, es cosa vuestra. Queda en lugares públicos y ten cuidado.',
      },
      {
        heading: 'El servicio',
        text: 'Los ratings de la app no son clasificaciones oficiales de una federación. Trabajamos para que el servicio esté disponible y sea correcto, pero no podemos garantizarlo en todo momento. Nada en estas condiciones limita tus derechos legales como consumidor.',
      },
      {
        heading: 'Cerrar tu cuenta',
        text: 'Puedes eliminar tu cuenta en cualquier momento, en los ajustes de la app o en este sitio web.',
      },
    ],
  },
  privacy: {
    title: 'Política de privacidad',
    introduction: 'La app no tiene publicidad ni rastreo, y no vendemos tus datos. El responsable del tratamiento es:',
    sections: [
      {
        heading: 'Qué guardamos',
        text: 'Para prestar el servicio que has solicitado guardamos tu correo electrónico, tu identificador de Apple o Google si inicias sesión así, tu nombre, nivel, región, idioma y zona horaria, tus partidos con sus puntos y los nombres de los invitados, tu rating, club, perfil de entrenador, mensajes, lugares añadidos, dispositivos vinculados, ajustes de notificaciones y el estado de tu suscripción. Por correo solo te enviamos códigos y, salvo que desactives las notificaciones de resultados, recordatorios para revisar un resultado. Nunca recibimos tus datos de pago. Los bloqueos y las denuncias se guardan por nuestro interés legítimo en proteger a los jugadores.',
      },
      {
        heading: 'Qué ven los demás',
        text: 'Los jugadores con sesión iniciada ven tu nombre, nivel, región, club, rating, balance de partidos y perfil de entrenador. Un partido en la mesa de un club aparece con los nombres de los jugadores en las pantallas de ese club. Los mensajes los ven los miembros del chat y, si se denuncian, un moderador; no están cifrados de extremo a extremo. Tu correo electrónico nunca se muestra a otros jugadores.',
      },
      {
        heading: 'Ubicación',
        text: 'Con tu permiso, la app usa tu ubicación aproximada para buscar cerca de ti. Solo se guarda si eliges ser visible para los jugadores cercanos, y únicamente como una zona de unos 5 km. Los demás ven una distancia aproximada, nunca un punto. Al desactivarlo retiras tu consentimiento y la zona se elimina.',
      },
      {
        heading: 'Cámara, Bluetooth y reloj',
        text: 'La cámara solo escanea códigos QR y ninguna imagen sale de tu móvil. El Bluetooth solo se usa para tus botones marcadores y tu reloj. Con tu permiso, un Apple Watch guarda los partidos como entrenos en la app Salud; no recibimos datos de salud.',
      },
      {
        heading: 'Quién más recibe datos',
        text: 'Nuestros proveedores de alojamiento y de correo tratan datos por cuenta nuestra. Apple y Google gestionan las compras, los mapas y, si lo eliges, el inicio de sesión según sus propias políticas. Si permites las notificaciones, guardamos un token push y el texto de cada notificación pasa por Expo y por Apple o Google. Estas empresas pueden tratar datos en Estados Unidos.',
      },
      {
        heading: 'Durante cuánto tiempo',
        text: 'Guardamos tus datos hasta que eliminas tu cuenta. Una sesión termina tras 90 días sin uso. Para evitar abusos, contamos las solicitudes durante un día aproximadamente con un código irreversible de tu correo, tu dirección IP o la zona buscada. Tras la eliminación, tus mensajes y partidos quedan para los jugadores implicados con el nombre «Usuario eliminado»; los lugares añadidos y las denuncias quedan sin vínculo contigo. Si eliminas una cuenta suspendida, guardamos durante dos años un código irreversible de su correo y de su identificador de Apple o Google, solo para impedir que se usen en una cuenta nueva.',
      },
      {
        heading: 'Tus derechos',
        text: 'En los ajustes de la app puedes corregir tu perfil, exportar tus datos y eliminar tu cuenta. También puedes pedir la limitación del tratamiento, oponerte a él y reclamar ante una autoridad de protección de datos.',
      },
    ],
  },
  contact: {
    title: 'Contacto',
    introduction: 'Para preguntas, problemas e ideas, escríbenos:',
    sections: [
      {
        heading: 'Suscripciones y reembolsos',
        text: 'Puedes cambiar o cancelar una suscripción, o pedir un reembolso, en el App Store o en Google Play. Si tu plan no aparece en la app, abre los ajustes, luego «Suscripción», y toca «Restaurar compras».',
      },
      {
        heading: 'Seguridad',
        text: 'Puedes bloquear o denunciar a un jugador desde su perfil. Si alguien está en peligro, llama primero a emergencias.',
      },
    ],
  },
  deletion: {
    title: 'Eliminar cuenta',
    consequences:
      'Se eliminarán para siempre tu correo electrónico, perfil, ubicación, rating, estadísticas y puesto en el ranking. Los demás jugadores conservan los partidos contigo y tus mensajes con el nombre «Usuario eliminado».',
    billingWarning:
      'Eliminar tu cuenta no cancela una suscripción. El App Store o Google Play seguirá cobrándola hasta que la canceles allí.',
    alternatives:
      'Si inicias sesión con Apple o Google, usa la dirección que compartiste con la app. También puedes eliminar tu cuenta en los ajustes de la app o escribirnos.',
    emailLabel: 'Correo electrónico',
    sendCodeLabel: 'Enviarme un código',
    formatCodePrompt: (email) => `Escribe el código que hemos enviado a ${email}.`,
    codeLabel: 'Código',
    confirmLabel: 'Eliminar mi cuenta para siempre',
    newCodeLabel: 'Pedir un código nuevo',
    deletedTitle: 'Tu cuenta se ha eliminado',
    notFoundTitle: 'Ninguna cuenta usa esta dirección',
    errors: {
      invalidEmail: 'Escribe una dirección como nombre@example.com.',
      invalidCode: 'El código es incorrecto o ya no es válido.',
      tooManyAttempts: 'Demasiados intentos. Usa el último código que recibiste o inténtalo más tarde.',
    },
  },
};
