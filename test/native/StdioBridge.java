import static java.nio.charset.StandardCharsets.UTF_8;
import static java.util.stream.Collectors.joining;

import com.asterinet.react.tcpsocket.TcpSocketModule;
import com.facebook.react.bridge.Promise;
import com.facebook.react.bridge.ReactApplicationContext;
import com.facebook.react.bridge.ReadableArray;
import com.facebook.react.bridge.ReadableMap;
import com.facebook.react.modules.core.DeviceEventManagerModule.RCTDeviceEventEmitter;
import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.lang.reflect.InvocationTargetException;
import java.lang.reflect.Method;
import java.net.URLDecoder;
import java.util.Arrays;
import java.util.Iterator;

/**
 * Runs the socket library's native module. Each input line is one call, in the token format of
 * react-native-stand-in.ts. Each output line is a JSON pair of an event name and its body.
 */
public class StdioBridge {
    public static void main(String[] args) throws Exception {
        TcpSocketModule module = new TcpSocketModule(new ReactApplicationContext() {
            public <T> T getJSModule(Class<T> type) {
                return type.cast((RCTDeviceEventEmitter) StdioBridge::emitEvent);
            }
        });
        module.initialize();
        Thread.setDefaultUncaughtExceptionHandler((thread, error) -> emitEvent("crash", error.toString()));

        BufferedReader input = new BufferedReader(new InputStreamReader(System.in, UTF_8));
        for (String line = input.readLine(); line != null; line = input.readLine()) {
            invokeMethod(module, Arrays.asList(line.split(" ")).iterator());
        }
        System.exit(0);
    }

    private static void invokeMethod(TcpSocketModule module, Iterator<String> tokens) throws Exception {
        String name = tokens.next();
        Method method = Arrays.stream(TcpSocketModule.class.getMethods())
                .filter(candidate -> candidate.getName().equals(name))
                .findFirst()
                .orElseThrow();
        Object[] arguments = new Object[method.getParameterCount()];
        Arrays.setAll(arguments, index -> readValue(tokens));
        try {
            method.invoke(module, arguments);
        } catch (InvocationTargetException error) {
            emitEvent("crash", error.getCause().toString());
        }
    }

    private static Object readValue(Iterator<String> tokens) {
        String[] token = tokens.next().split(":", 2);
        String text = URLDecoder.decode(token[1], UTF_8);
        return switch (token[0]) {
            case "string" -> text;
            case "number" -> Integer.valueOf(text);
            case "boolean" -> Boolean.valueOf(text);
            case "array" -> readArray(tokens, Integer.parseInt(text));
            case "map" -> readMap(tokens, Integer.parseInt(text));
            case "promise" -> new BridgePromise(text);
            default -> throw new IllegalArgumentException("Unknown token type " + token[0]);
        };
    }

    private static ReadableArray readArray(Iterator<String> tokens, int itemCount) {
        String[] items = new String[itemCount];
        Arrays.setAll(items, index -> (String) readValue(tokens));
        return new ReadableArray(items);
    }

    private static ReadableMap readMap(Iterator<String> tokens, int entryCount) {
        ReadableMap map = new ReadableMap();
        for (int index = 0; index < entryCount; index++) {
            map.entries.put((String) readValue(tokens), readValue(tokens));
        }
        return map;
    }

    private static void emitEvent(String name, Object body) {
        System.out.println("[" + formatJson(name) + "," + formatJson(body) + "]");
    }

    private static String formatJson(Object value) {
        if (value instanceof ReadableMap map) {
            return map.entries.entrySet().stream()
                    .map(entry -> formatJson(entry.getKey()) + ":" + formatJson(entry.getValue()))
                    .collect(joining(",", "{", "}"));
        }
        if (value instanceof String text) {
            return '"' + text.replace("\\", "\\\\").replace("\"", "\\\"").replaceAll("\\p{Cntrl}", " ") + '"';
        }
        return String.valueOf(value);
    }

    private record BridgePromise(String id) implements Promise {
        public void resolve(Object value) {
            emitEvent("resolve-" + id, value);
        }

        public void reject(Throwable error) {
            emitEvent("reject-" + id, error.getMessage());
        }
    }
}
